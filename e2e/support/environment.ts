const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 4000);

export const APP_PORT = BASE_PORT;
export const API_PORT = BASE_PORT + 1;
export const FAKE_MODEL_PORT = BASE_PORT + 2;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const FAKE_MODEL_URL = `http://127.0.0.1:${FAKE_MODEL_PORT}/v1`;
