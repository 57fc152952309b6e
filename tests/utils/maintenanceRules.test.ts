import { listChecks } from '../../src/screens/maintenance/checks';
import { validateIntervalDays } from '../../src/screens/maintenance/planValues';

test('two checks with the same label have separate results', () => {
  const checklist = ['Brake holds', 'Brake holds'];
  const [, secondCheck] = listChecks(checklist, {});

  const checks = listChecks(checklist, { [secondCheck.key]: false });

  expect(checks.map((check) => check.isPassed)).toEqual([undefined, false]);
});

test.each(['1', ' 30 ', '3650'])('the interval %j is valid', (text) => {
  expect(validateIntervalDays(text)).toBe(true);
});

test.each(['', '0', '3651', '1.5', '-3', '1e2', 'ten'])('the interval %j is invalid', (text) => {
  expect(validateIntervalDays(text)).toBe('Enter a number of days from 1 to 3650.');
});
