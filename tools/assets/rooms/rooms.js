import { electrical } from './scenes/electrical/electrical.js';
import { garage } from './scenes/garage/garage.js';
import { kitchen } from './scenes/kitchen/kitchen.js';
import { office } from './scenes/office/office.js';
import { shop } from './scenes/shop/shop.js';

export const roomByClassCode = { A: office, B: garage, C: electrical, D: shop, K: kitchen };
