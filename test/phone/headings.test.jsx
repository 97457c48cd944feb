import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';

import { Dormant } from '../../mobile-app/components/basics/Dormant.jsx';
import { OpeningHeading } from '../../mobile-app/components/basics/Heading.jsx';
import { DeviceProvider } from '../../mobile-app/context/DeviceProvider.jsx';
import { LookProvider } from '../../mobile-app/context/LookProvider.jsx';
import { PreferencesProvider } from '../../mobile-app/context/PreferencesProvider.jsx';

const device = { textScale: { subscribe: () => () => {}, current: () => 1 }, preferences: { load: async () => ({}) } };

const PlannerUnder = ({ sheet }) => (
  <DeviceProvider device={device}>
    <PreferencesProvider>
      <LookProvider>
        <Dormant asleep={Boolean(sheet)}>
          <Dormant hidden>
            <OpeningHeading>Journal</OpeningHeading>
          </Dormant>
          <Dormant>
            <OpeningHeading>Planner</OpeningHeading>
          </Dormant>
        </Dormant>
        {sheet && <OpeningHeading>{sheet}</OpeningHeading>}
      </LookProvider>
    </PreferencesProvider>
  </DeviceProvider>
);

/** The headings that the screen reader is sent to once everything has slid into place. */
async function headingsRead() {
  const send = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockClear();
  await act(async () => {});
  jest.runOnlyPendingTimers();
  return send.mock.calls.map(([heading]) => heading.props.children);
}

beforeEach(() => jest.useFakeTimers());

test('a screen reader follows whatever is in front', async () => {
  const { rerender } = render(<PlannerUnder />);
  expect(await headingsRead()).toEqual(['Planner']);
  rerender(<PlannerUnder sheet="Filter" />);
  expect(await headingsRead()).toEqual(['Filter']);
  rerender(<PlannerUnder />);
  expect(await headingsRead()).toEqual(['Planner']);
});

test('it stays with a field that has the keyboard', async () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({});
  render(<PlannerUnder sheet="Quick Add" />);
  expect(await headingsRead()).toEqual([]);
});
