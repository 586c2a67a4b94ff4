import type {Locator} from '@playwright/test';
import {wrap180} from '../../geo/angles';
import {expect} from './app';

const turnOnScreenDeg = (drawing: Locator) =>
  drawing.evaluate(element => {
    let turn = new DOMMatrix();
    for (let node = element; node; node = node.parentElement) {
      turn = new DOMMatrix(getComputedStyle(node).transform).multiply(turn);
    }
    return (Math.atan2(turn.b, turn.a) * 180) / Math.PI;
  });

/** Waits until a drawing stands at an angle clockwise from upright, within 3°. */
export const expectTurned = (drawing: Locator, angleDeg: number) =>
  expect
    .poll(async () =>
      Math.abs(wrap180((await turnOnScreenDeg(drawing)) - angleDeg)),
    )
    .toBeLessThan(3);
