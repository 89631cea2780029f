<resources>
    <color name="primary">#2563EB</color>
    <color name="page">#F8FAFC</color>
</resources>
