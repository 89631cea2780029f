import html from 'html-template-tag';
import qrcode from 'qrcode-generator';
import type {Language} from '../api/common';

const BASE_CSS = `
*{box-sizing:border-box}
body{margin:0;padding:20px;background:#f8fafc;color:#0f172a;overflow-wrap:anywhere;
font:1rem/1.5 Inter,system-ui,-apple-system,Roboto,"Noto Sans",sans-serif}
main{max-width:480px;margin:0 auto}
h1{margin:0;font-size:1.5rem;line-height:1.25}
p{margin:8px 0}
a{color:#1d4ed8}
.card{margin:16px 0;padding:20px;background:#fff;border:1px solid #e2e8f0;border-radius:16px}
.brand{color:#1d4ed8;font-size:1.25rem;font-weight:700}
.amount{margin:8px 0 0;font-size:min(2.25rem,8vw);font-weight:700;line-height:1.2;font-variant-numeric:tabular-nums}
.muted{color:#5b6b82;font-size:.875rem}
.pill{display:inline-block;padding:4px 12px;border-radius:99px;background:#f1f5f9;font-size:.875rem;font-weight:600}
.notice{padding:10px 14px;border-radius:12px;font-size:.875rem;font-weight:600}
.success{background:#f0fdf4;color:#15803d}
.warning,.notice{background:#fffbeb;color:#92400e}
.danger{background:#fef2f2;color:#b91c1c}
dl{margin:16px 0 0}
dl div{display:flex;flex-wrap:wrap;gap:0 16px;padding:10px 0;border-top:1px solid #e2e8f0}
dt{flex:none;color:#5b6b82}
dd{flex:auto;margin:0;font-weight:600;text-align:right;white-space:pre-line;unicode-bidi:isolate}
.qr{width:148px;margin:0 auto}
.qr svg{display:block}
@page{size:A4;margin:18mm}
@media print{body{padding:0;background:#fff;-webkit-print-color-adjust:exact;print-color-adjust:exact}}`;

interface HtmlDocument {
  language: Language;
  title: string;
  /** Markup, which is not escaped here: build it with `html`. So is `head`. */
  body: string;
  head?: string;
  css?: string;
}

/** A self-contained page with no script, for a phone's browser or an A4 PDF. */
export function htmlDocument({language, title, body, head = '', css = ''}: HtmlDocument): string {
  const style = `<style>${BASE_CSS}${css}</style>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${[style, head]}
      </head>
      <body>
        <main>${[body]}</main>
      </body>
    </html>`;
}

export interface LabelledValue {
  label: string;
  value: string;
}

export function htmlRows(rows: LabelledValue[]): string {
  const items = rows.map(
    ({label, value}) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${items}</dl>`;
}

export function qrSvg(url: string): string {
  const code = qrcode(0, 'M');
  code.addData(url);
  code.make();
  return code.createSvgTag({cellSize: 1, margin: 4, scalable: true});
}
