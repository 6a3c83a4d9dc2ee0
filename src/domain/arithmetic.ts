import { getElement } from './arrays';

export const MAX_OPERAND = 12;

/** The `operator` channel holds an index into this list. */
export const OPERATORS = ['+', '−', '×', '÷'] as const;

/** Division by zero or with a remainder gives a result that is not an integer. */
export function applyOperator(left: number, operatorIndex: number, right: number): number {
  switch (getElement(OPERATORS, operatorIndex)) {
    case '+':
      return left + right;
    case '−':
      return left - right;
    case '×':
      return left * right;
    case '÷':
      return left / right;
  }
}
