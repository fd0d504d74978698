export * from './forms';
export * from './history';
export * from './meals';
export * from './phraseReview';
export * from './portionEditing';
export * from './totals';
