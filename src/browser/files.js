import { toBase64 } from './base64.js';

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

const describe = (file) => ({
  name: file.name,
  size: file.size,
  readBase64: async () => toBase64(await file.arrayBuffer()),
});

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

  share: async ({ name, mimeType, base64 }) =>
    element('a', { download: name, href: `data:${mimeType};base64,${base64}` }).click(),

  // The frame stays until the next print, because some browsers go on reading it after `print` has returned.
  async print({ name, html }) {
    const onload = ({ target }) => target.contentWindow.print();

    document.getElementById('printed')?.remove();
    document.body.append(element('iframe', { id: 'printed', title: name, hidden: true, srcdoc: html, onload }));
  },
};
