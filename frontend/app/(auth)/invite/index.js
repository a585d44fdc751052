export { default } from './[code]';
