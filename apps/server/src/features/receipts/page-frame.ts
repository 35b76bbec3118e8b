import escapeHtml from 'escape-html';
import type { FileReply } from '../../platform/http/route.ts';

/** Only `html` makes one, so a plain string is always escaped. */
export interface Markup {
  source: string;
}

export function html(parts: TemplateStringsArray, ...values: (Markup | string)[]): Markup {
  const sources = values.map((value) => (typeof value === 'string' ? escapeHtml(value) : value.source));
  return { source: String.raw({ raw: parts.map((part) => part.replace(/\s+/g, ' ')) }, ...sources) };
}

const MARKS = {
  good: 'M5 12.5l5 5L19 7',
  wait: 'M12 5v7l5 3',
  bad: 'M6 6l12 12M18 6L6 18',
  aside: 'M6 12h12',
  plain: 'M6 7h12M6 12h12M6 17h7',
};

export interface Verdict {
  tone: keyof typeof MARKS;
  title: string;
  advice: string;
}

// The colours of LOOK.md. The phone's own font, so that the page is one small request.
const STYLE: Markup = {
  source: `<style>
:root{color-scheme:light dark;--page:#F5F6F3;--card:#FFF;--line:#E3E8E4;--text:#10201A;--soft:#5B6A63;--action:#0B6B48;--on:#FFF}
@media(prefers-color-scheme:dark){:root{--page:#0C1310;--card:#17211D;--line:#27342E;--text:#ECF2EE;--soft:#9FB0A7;--action:#5FD3A0;--on:#06261A}}
*{box-sizing:border-box;margin:0}
body{background:var(--page);color:var(--text);font:1rem/1.4 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
main{max-width:480px;margin:auto;padding:16px;display:grid;gap:12px}
.brand{font-weight:600;color:var(--action);padding:4px}
header,section,form{border-radius:16px;padding:20px 16px;background:var(--card)}
header{text-align:center;color:#FFF;padding:28px 20px}
.good{background:#0B6B48}.bad{background:#B3261E}.aside{background:#4A524E}.plain{background:#124A38}.wait{background:#F4B63F;color:#10201A}
svg{width:64px;height:64px;padding:12px;border:3px solid;border-radius:50%;fill:none;stroke:currentColor;stroke-width:2.5;stroke-linecap:round;stroke-linejoin:round}
h1{font-size:1.6rem;line-height:1.2;margin:8px 0;text-wrap:balance}
.amount{font-size:2.1rem;font-weight:600;text-align:center;margin-bottom:12px}
dl div{display:flex;gap:16px;justify-content:space-between;padding:12px 0;border-top:1px solid var(--line)}
dl div:last-child{padding-bottom:0}
dt{flex:none}dd{text-align:right;font-weight:600}
dt,small,footer{color:var(--soft);font-weight:400}
small,footer{display:block;font-size:.85rem}
footer,.sandbox{text-align:center;padding:8px 16px}
.sandbox{background:#FFF3D6;color:#7A4F00;border-radius:12px;font-weight:600}
nav{display:flex;gap:12px}form{display:grid;gap:12px}
a,button,input{font:inherit;font-weight:600;padding:14px 8px;border:0;border-radius:12px;text-align:center;width:100%}
a{background:var(--card);color:var(--action);text-decoration:none}
button{background:var(--action);color:var(--on)}
input{border:1px solid var(--soft);background:none;color:inherit;font-size:1.25rem;letter-spacing:.05em;text-transform:uppercase}
</style>`,
};

export function page({ tone, title, advice }: Verdict, content: Markup, status = 200): FileReply {
  const { source } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <link rel="icon" href="data:," />
        <title>Check a receipt · Naira Wallet</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <p class="brand">Naira Wallet</p>
          <header class="${tone}">
            <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${MARKS[tone]}" /></svg>
            <h1>${title}</h1>
            <p>${advice}</p>
          </header>
          ${content}
        </main>
      </body>
    </html>`;
  return { contentType: 'text/html; charset=utf-8', body: source, status };
}
