export const functionsAddress = ({ options: { projectId }, region, emulators }) =>
  emulators
    ? `http://${emulators.host}:${emulators.functions}/${projectId}/${region}`
    : `https://${region}-${projectId}.cloudfunctions.net`;
