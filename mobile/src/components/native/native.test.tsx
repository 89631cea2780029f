import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DatePicker} from './DatePicker';
import {WebPage} from './WebPage';

jest.mock('react-i18next', () => ({useTranslation: () => ({i18n: {language: 'en'}})}));

describe('WebPage', () => {
  it.each([
    ['https://amps.example/pay/2', true],
    ['https://AMPS.example', true],
    ['https://amps.example.other.example/', false],
    ['https://amps.example@other.example/', false],
    ['https://amps.example:8443/', false],
    ['http://amps.example/', false],
    ['javascript:alert(1)', false],
  ])('trusts %s: %s', (url, trusted) => {
    const onMessage = jest.fn();
    render(<WebPage url="https://amps.example/pay/1" title="Pay" onMessage={onMessage} />);
    const view = screen.getByTestId('native-web-view');
    expect(view.props.onShouldStartLoadWithRequest({url})).toBe(trusted);
    fireEvent(view, 'message', {nativeEvent: {url, data: 'hello'}});
    expect(onMessage.mock.calls).toEqual(trusted ? [['hello']] : []);
  });
});

describe('DatePicker', () => {
  it.each([0, 23])("gives the phone's own calendar day when picked at %i:30", hour => {
    const onChange = jest.fn();
    render(<DatePicker label="Due date" value="2027-01-15" onChange={onChange} />);
    expect(screen.getByText('January 15, 2027')).toBeTruthy();
    fireEvent.press(screen.getByLabelText('Due date'));
    const picked = new Date(2027, 0, 31, hour, 30);
    fireEvent(screen.getByTestId('native-date-picker'), 'valueChange', {}, picked);
    expect(onChange).toHaveBeenCalledWith('2027-01-31');
  });

  it("opens Android's dialog once, whatever renders while she is choosing", () => {
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    const onChange = jest.fn();
    const field = () => <DatePicker label="Due date" value="2027-01-15" onChange={onChange} />;
    render(field());
    fireEvent.press(screen.getByLabelText('Due date'));
    screen.rerender(field());
    android.restore();

    const {calls} = jest.mocked(DateTimePickerAndroid.open).mock;
    expect(calls).toHaveLength(1);
    act(() => calls[0]![0].onValueChange!({} as never, new Date(2027, 0, 31)));
    expect(onChange).toHaveBeenCalledWith('2027-01-31');
  });
});
