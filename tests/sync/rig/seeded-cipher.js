// WebCrypto finishes its jobs in no fixed order, so a run that must repeat gets this instead. It hides nothing, and like
// AES-GCM it opens a value only whole, with its own key and under its own label.
export const createSeededCipher = (random) => ({
  randomId: random.id,
  createKey: async () => random.id(),
  seal: async (key, text, label) => `${key} ${label} ${text.length}\n${text}`,

  async open(key, sealed, label) {
    const [header, text] = sealed.split('\n');

    if (header !== `${key} ${label} ${text?.length}`) throw new Error('The value does not open');

    return text;
  },
});
