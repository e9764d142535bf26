import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';

import { reportError } from './diagnostics';
import { runWhenIdle } from './idle';
import { dismissNotice, useNotice } from './notice';

jest.mock('./diagnostics', () => ({ reportError: jest.fn() }));

const fault = new TypeError('A fault');
const throwing = () => {
  throw fault;
};
const rejecting = async () => throwing();

beforeEach(() => {
  dismissNotice();
  reportError.mockClear();
});

it.each([throwing, rejecting])("shows and reports a handler's failure (%p)", async (handler) => {
  await render(<Button label="Go" onPress={handler} />);
  await fireEvent.press(screen.getByRole('button'));
  await waitFor(() => expect(reportError).toHaveBeenCalledWith(fault));
  expect(useNotice.getState().notice).toMatchObject({ tone: 'problem' });
});

it('goes on to the next background step after a failure', async () => {
  const last = jest.fn();
  runWhenIdle([throwing, rejecting, last]);
  await waitFor(() => expect(last).toHaveBeenCalled());
  expect(reportError).toHaveBeenCalledTimes(2);
  expect(useNotice.getState().notice).toMatchObject({ tone: 'problem' });
});
