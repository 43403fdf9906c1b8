/** "600,000" */
export const formatNumber = (value) => value.toLocaleString('en-US');
