<resources>
    <color name="page">#020617</color>
</resources>
