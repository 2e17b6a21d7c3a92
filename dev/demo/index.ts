export { DEMO_LOGINS } from './logins';
export { seedDemoShop } from './seedDemoShop';
