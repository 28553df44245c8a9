/** Returns a Fisher-Yates shuffled copy of `items`. `getRandomNumber` has the contract of Math.random. */
export function shuffleItems(items, getRandomNumber) {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandomNumber() * (index + 1));
    [shuffledItems[index], shuffledItems[swapIndex]] = [shuffledItems[swapIndex], shuffledItems[index]];
  }
  return shuffledItems;
}
