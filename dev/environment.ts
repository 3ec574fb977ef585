/** The ports and the server settings of development and end-to-end runs. */

import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const DEFAULT_DATABASE_URL = 'postgresql://localhost/fixlane_dev';

export interface Stack {
  ports: { api: number; preview: number; smtp: number; inbox: number };
  databaseUrl: string;
  mediaDirectory: string;
}

export const DEV_STACK: Stack = {
  ports: { api: 8000, preview: 5173, smtp: 1025, inbox: 1080 },
  databaseUrl: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  mediaDirectory: path.join(ROOT_DIRECTORY, '.local/media'),
};

// Another value lets two checkouts run their end-to-end tests at the same time.
const e2ePort = Number(process.env.E2E_BASE_PORT ?? 8100);

export const E2E_STACK: Stack = {
  ports: {
    api: e2ePort,
    preview: e2ePort + 1,
    smtp: e2ePort + 2,
    inbox: e2ePort + 3,
  },
  databaseUrl: new URL(`/fixlane_e2e_${e2ePort}`, DEV_STACK.databaseUrl).href,
  mediaDirectory: path.join(ROOT_DIRECTORY, '.local/e2e-media'),
};

export const DEV_SIGNUP_TOKEN = 'fixlane-dev-signup';

export function createEnvironment({
  ports,
  databaseUrl,
  mediaDirectory,
}: Stack): Record<string, string> {
  const rateLimits = [
    'SIGN_IN',
    'PASSWORD_RESET',
    'SIGN_UP',
    'LINK',
    'CODE_MAIL',
  ];
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 'development-only-secret-of-32-characters',
    PUBLIC_URL: `http://localhost:${ports.api}`,
    MEDIA_DIRECTORY: mediaDirectory,
    SIGNUP_TOKEN: DEV_SIGNUP_TOKEN,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    SMTP_SENDER: 'Fixlane <no-reply@example.com>',
    // Every simulated phone has the loopback address.
    ...Object.fromEntries(
      rateLimits.map(name => [`${name}_RATE_LIMIT`, '100000']),
    ),
    // Read by dev/preview/vite.config.mts.
    PREVIEW_PORT: String(ports.preview),
    API_PORT: String(ports.api),
    INBOX_PORT: String(ports.inbox),
  };
}

export const PREPARE_DATABASE_COMMAND =
  'poetry -P server run python -m dev.prepare_database';
export const VITE_CONFIG_OPTION = '--config dev/preview/vite.config.mts';

export function createMailCommand({ ports }: Stack): string {
  return `maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${ports.smtp} --web ${ports.inbox} --silent`;
}

export function createApiCommand({ ports }: Stack): string {
  return `poetry -P server run fixlane serve --port ${ports.api}`;
}
