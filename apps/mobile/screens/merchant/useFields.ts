import { tidyLine } from '@voucher/core';
import type { TFunction } from 'i18next';
import { useState } from 'react';

type Problem = string | null;

interface Fields<Values> {
  values: Values;
  isChanged: boolean;
  isChecked: boolean;
  /** The fields with a problem, in the form's order. */
  faulty: (keyof Values)[];
  /** Spread into a `TextField` or a `ChoiceField`. */
  field(name: keyof Values): { value: string; error: Problem; onChangeText(text: string): void };
  /** Shows every problem from now on, and says whether there is none. */
  check(): boolean;
  reset(): void;
}

/** A form's text, and the rule for each field. Nothing is marked wrong before the first try. */
export function useFields<Values extends Record<string, string>>(
  initial: Values,
  problemsOf: (values: Values) => Partial<Record<keyof Values, Problem>>,
): Fields<Values> {
  const [values, setValues] = useState(initial);
  const [isChecked, setChecked] = useState(false);
  const problems = problemsOf(values);
  const faulty = Object.keys(values).filter((name) => problems[name]);

  return {
    values,
    isChecked,
    faulty,
    isChanged: Object.keys(values).some((name) => values[name] !== initial[name]),
    field: (name) => ({
      value: values[name]!,
      error: isChecked ? (problems[name] ?? null) : null,
      onChangeText: (text) => setValues((before) => ({ ...before, [name]: text })),
    }),
    check: () => {
      setChecked(true);
      return faulty.length === 0;
    },
    reset: () => {
      setValues(initial);
      setChecked(false);
    },
  };
}

export function lengthProblem(t: TFunction, text: string, max: number): Problem {
  return text.trim().length > max ? t('merchant.problems.tooLong', { max }) : null;
}

export function lineProblem(t: TFunction, typed: string, max: number): Problem {
  const line = tidyLine(typed);
  return line ? lengthProblem(t, line, max) : t('merchant.problems.required');
}
