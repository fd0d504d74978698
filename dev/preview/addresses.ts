// The backend listens on the ports that follow the preview's. Deriving them at run time keeps
// addresses out of the bundle, so one export and one transform cache serve every port base.
const previewPort = Number(window.location.port);

export const API_URL = `http://127.0.0.1:${previewPort + 1}`;
export const INBOX_URL = `http://127.0.0.1:${previewPort + 2}`;
