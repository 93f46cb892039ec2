// Every comparison is written so that NaN fails it.

export function assertPositive(name: string, value: number): void {
  'worklet';
  if (!(value > 0 && value < Infinity)) {
    throw new RangeError(`${name} must be positive and finite, received ${value}`);
  }
}

export function assertFinite(name: string, value: number): void {
  'worklet';
  if (!(value > -Infinity && value < Infinity)) {
    throw new RangeError(`${name} must be finite, received ${value}`);
  }
}

export function assertInteger(name: string, value: number, min = -Infinity, max = Infinity): void {
  if (!(Number.isInteger(value) && value >= min && value <= max)) {
    throw new RangeError(`${name} must be an integer in [${min}, ${max}], received ${value}`);
  }
}

/** Indexed access that throws instead of returning undefined. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index must be in [0, ${elements.length - 1}], received ${index}`);
  }
  return element;
}
