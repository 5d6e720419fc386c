import { runProgram } from './runProgram';

it('refuses to run a program outside the namespaces', () => {
  expect(() => runProgram('true')).toThrow('runs only inside the namespaces');
});
