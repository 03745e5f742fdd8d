export { daySignDrawing } from './daySign';
export { numeralDrawing } from './numeral';
