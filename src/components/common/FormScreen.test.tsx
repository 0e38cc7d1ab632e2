import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import {
  advanceTime,
  createApiStub,
  createProblem,
  NO_RESPONSE,
  renderScreen,
  type ApiStub,
} from '../../../dev/jest';
import { useAppNavigation, useBusinessMutation, useFormSubmit } from '../../hooks';
import { client } from '../../services/api/generated/client.gen';
import { TextField } from '../form';
import { FormScreen } from './FormScreen';

const SAVE = 'POST /notes';

function NoteForm() {
  const navigation = useAppNavigation();
  const form = useForm({ defaultValues: { title: '' } });
  const saveNote = useBusinessMutation((_businessId, body: object) =>
    client.post<unknown, unknown, true>({ url: '/notes', body }),
  );
  const submit = useFormSubmit(form, async (values) => {
    await saveNote.mutateAsync(values);
    navigation.replace('Menu');
  });
  return (
    <FormScreen
      title="Note"
      form={form}
      submit={{ label: 'Save', onPress: submit }}
      onBack={() => navigation.replace('Home')}
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        required="Enter a title."
        onSubmit={submit}
      />
    </FormScreen>
  );
}

async function editNote(reply: Parameters<ApiStub['on']>[1] = {}) {
  const api = createApiStub();
  api.on(SAVE, reply);
  const { user } = await renderScreen(NoteForm, { api });
  await user.paste(screen.getByLabelText('Title'), 'Rent');
  return {
    api,
    user,
    press: async (name: string) => user.press(await screen.findByRole('button', { name })),
  };
}

function createFieldProblem(field: string) {
  return createProblem(422, 'validation_failed', 'Check the form.', {
    errors: [{ field, message: 'That is taken.' }],
  });
}

test('shows a server error at its field', async () => {
  await (await editNote(createFieldProblem('title'))).press('Save');

  expect(await screen.findByHintText('That is taken.')).toHaveDisplayValue('Rent');
});

test('shows a server error that matches no field', async () => {
  await (await editNote(createFieldProblem('timeZone'))).press('Save');

  expect(await screen.findByText('That is taken.')).toBeOnTheScreen();
});

test('does not resend an unanswered save when the server returns', async () => {
  const { api, press } = await editNote(NO_RESPONSE);
  await press('Save');
  await screen.findByText(/took too long/);
  api.on('GET /health', {});
  await advanceTime(60_000);

  expect(api.getRequests(SAVE)).toHaveLength(1);
});

test('ignores a second submit while the first is pending', async () => {
  const { api, user, press } = await editNote(() => new Promise(() => {}));
  await press('Save');
  await user.type(screen.getByLabelText('Title'), '!', { submitEditing: true });

  expect(api.getRequests(SAVE)).toHaveLength(1);
});

test('leaves without asking after a save', async () => {
  await (await editNote()).press('Save');

  expect(await screen.findByText('Route Menu {}')).toBeOnTheScreen();
});

test('keeps the edits when the user declines to discard them', async () => {
  const { press } = await editNote();
  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rent');
});

test('leaves when the user discards the edits', async () => {
  const { press } = await editNote();
  await press('Back');
  await press('Discard');

  expect(await screen.findByText('Route Home {}')).toBeOnTheScreen();
});
