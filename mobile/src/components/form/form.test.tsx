import {profileRequestSchema} from '@amps/core';
import {setLanguage} from '@i18n';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {amountTextSchema, amountToInput, FormAmount, FormText, readAmount, useZodForm} from '.';
import {Button} from '../ui';

const schema = profileRequestSchema
  .pick({displayName: true})
  .extend({amount: amountTextSchema('XOF')});

function Form({onSave}: {onSave: (values: unknown) => void}) {
  const {control, handleSubmit} = useZodForm(schema, {displayName: '', amount: ''});
  return (
    <>
      <FormText control={control} name="displayName" label="Name" />
      <FormAmount control={control} name="amount" label="Amount" currency="XOF" />
      <Button label="Save" onPress={handleSubmit(values => onSave(values))} />
    </>
  );
}

beforeEach(() => setLanguage('en'));

it("words a form's errors in the user's language, then hands over clean values", async () => {
  setLanguage('fr');
  const onSave = jest.fn();
  render(<Form onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Amount'), '12,5');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Remplissez ce champ.');
  screen.getByText(/^Trop de décimales/);

  fireEvent.changeText(screen.getByLabelText('Name'), ' Awa  Diop ');
  fireEvent.changeText(screen.getByLabelText('Amount'), '15 000');
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() =>
    expect(onSave.mock.calls).toEqual([[{displayName: 'Awa Diop', amount: 15_000}]]),
  );
});

it.each([
  ['', 'Enter an amount.'],
  ['0', 'Enter an amount above zero.'],
  ['ten', 'Enter an amount in NGN, such as 1500.00.'],
  ['1.500', 'This can be read two ways.'],
  ['1.2345', 'The smallest amount is ₦0.01.'],
  ['99999999999999', 'This amount is too large.'],
])('has a message of its own for "%s"', (text, message) => {
  expect(readAmount(text, 'NGN')).toEqual({ok: false, message: expect.stringContaining(message)});
});

it.each(['en', 'fr', 'sw'] as const)('reads back a prefilled amount in %s', language => {
  setLanguage(language);
  for (const currency of ['XOF', 'NGN', 'TND']) {
    for (const minor of [1, 1500, 75_000, 123_456_789]) {
      expect(readAmount(amountToInput(minor, currency), currency)).toEqual({ok: true, minor});
    }
  }
});
