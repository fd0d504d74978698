export { RulerSlider } from './RulerSlider';
export type { RulerScale } from './RulerTicks';
