import { holdRules } from './holds.js';
import { orderRules } from './orders.js';

export const orderServerRules = { medOrders: orderRules, holds: holdRules };
