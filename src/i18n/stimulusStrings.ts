/** Names by channel value. */
export const stimulusStrings = {
  colors: ['Orange', 'Sky blue', 'Green', 'Yellow', 'Blue', 'Red', 'Pink', 'White'],
  images: ['Plane', 'Fish', 'Key', 'Umbrella', 'Car', 'Paw', 'Moon', 'House'],
  shapes: ['Circle', 'Square', 'Triangle', 'Diamond', 'Star', 'Heart', 'Cross', 'Shield'],
} as const;
