export const createCanvas = (width: number, height: number) =>
  Object.assign(document.createElement('canvas'), {width, height}).getContext(
    '2d',
  )!;
