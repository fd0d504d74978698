export const rulerText = { decrease: 'Decrease', increase: 'Increase' };
