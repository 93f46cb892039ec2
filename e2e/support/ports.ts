// Distinct from the ports of `npm run dev`, so that both can run at once.
export const API_PORT = '8100';
export const UPSTREAM_PORT = '8101';
export const PREVIEW_PORT = '8181';
