import { MINUTE } from '#domain/calendar/days.js';

import { fromBase64, toBase64 } from './base64.js';
import { onWindow } from './events.js';

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

const describe = (file) => ({
  name: file.name,
  size: file.size,
  readBase64: async () => toBase64(await file.arrayBuffer()),
});

// A printed page is under the desk's content security policy, which refuses styles in markup and accepts them from a script.
function withoutInlineStyles(html) {
  const [tag = '', rules = ''] = /<style>(.*?)<\/style>/s.exec(html) ?? [];

  return {
    markup: html.replace(tag, '').replaceAll(' style="', ' data-style="'),

    applyStyles({ CSSStyleSheet, document }) {
      document.adoptedStyleSheets = [new CSSStyleSheet()];
      document.adoptedStyleSheets[0].replaceSync(rules);
      for (const styled of document.querySelectorAll('[data-style]')) styled.style.cssText = styled.dataset.style;
    },
  };
}

export const files = {
  pick: () =>
    new Promise((resolve) => {
      const input = element('input', { type: 'file', hidden: true, onchange: finish, oncancel: finish });

      function finish() {
        input.remove();
        resolve(input.files.length > 0 ? describe(input.files[0]) : null);
      }

      document.body.appendChild(input).click();
    }),

  async share({ name, mimeType, base64 }) {
    const href = URL.createObjectURL(new Blob([fromBase64(base64)], { type: mimeType }));

    element('a', { download: name, href }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  },

  // The frame stays until the next print, because some browsers go on reading it after `print` has returned.
  async print({ name, html }) {
    const { markup, applyStyles } = withoutInlineStyles(html);

    function onload({ target: { contentWindow } }) {
      applyStyles(contentWindow);
      contentWindow.print();
    }

    document.getElementById('printed')?.remove();
    document.body.append(element('iframe', { id: 'printed', title: name, hidden: true, srcdoc: markup, onload }));
  },
};

/** Gives `files.onDrop`. A file that nothing takes is ignored, where the browser would leave the app to show it. */
export function watchDrops() {
  const hasFiles = ({ dataTransfer }) => dataTransfer?.types.includes('Files');

  onWindow(['dragover', 'drop'], (event) => hasFiles(event) && event.preventDefault());

  return (listener) =>
    onWindow(['drop'], (event) => hasFiles(event) && listener([...event.dataTransfer.files].map(describe)));
}
