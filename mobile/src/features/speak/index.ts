export { SpeakScreen } from './SpeakScreen';
