/** react-native-print. It answers once the system's print dialog has closed. */
export function print({ showDialog }) {
  const printed = [];

  function finish({ html, jobName }) {
    printed.push({ html, jobName });

    return jobName;
  }

  return {
    controls: { printedPages: () => printed },
    modules: () => ({ RNPrint: { print: (options) => showDialog({ android: 'background' }, () => finish(options)) } }),
  };
}
