export { version as APP_VERSION } from '../../package.json';

export const DEVELOPER_EMAIL_ADDRESS = 'support@sennight.example';
