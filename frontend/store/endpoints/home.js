import { defineQuery } from '../define-endpoint';

export const getHome = defineQuery('/home');
