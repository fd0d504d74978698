export { SimpleWeightCard, WeightCard } from './WeightCard';
