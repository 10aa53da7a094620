import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { innerPoint } from '@/domain/geometry/inner-point';
import { gps } from '@/testing/fake-location';
import { openDemoPlan, press, type } from '@/testing/phone-app';

const open = (href) => act(async () => router.navigate(href));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function pickDate(name, date) {
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open');
  await press(name);
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByProps({ display: 'spinner' }).props
      : dialog.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, date));
}

it('counts a plot at the first fresh fix, after location is allowed in settings', async () => {
  gps.status = 'denied';
  const { bundle, onServer } = await openDemoPlan();
  const [here, elsewhere] = bundle.stands.map((stand) => innerPoint(stand.geometry));
  await open('/plot');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  gps.status = 'granted';
  await wait(1000);
  await act(async () => gps.send(elsewhere, { accuracy: 1, ageMs: 11_000 }));
  await wait(0);
  expect(screen.getByText('Waiting for GPS…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use my position' })).toBeDisabled();

  jest.mocked(selectionAsync).mockClear();
  for (const species of ['Pine', 'Pine', 'Spruce']) await press(`Count one ${species}`);
  expect(selectionAsync).toHaveBeenCalledTimes(3);
  await press('× 2', 'radio');
  await press('Recalculate');
  await press('Count one Pine');

  await act(async () => gps.send(here, { accuracy: 8 }));
  await act(async () => gps.send(elsewhere));
  await pickDate(/^Date/, new Date(2026, 9, 5));
  await type('Note', 'Counted');
  await press('Apply to stand');
  await press('Apply this plot');

  await waitFor(async () => {
    const { stands, samplePlots } = await onServer();
    expect(samplePlots.find((plot) => plot.note === 'Counted')).toMatchObject({
      standId: bundle.stands[0].id,
      lon: here[0],
      takenAt: expect.stringMatching(/^2026-10-0/),
    });
    expect(stands[0]).toMatchObject({
      basalAreaM2: 8,
      speciesMix: [{ percent: 75 }, { percent: 25 }],
    });
  });

  await open('/settings');
  expect(gps.isWatched()).toBe(false);
});

it('replaces a stand’s treatments with "No action" in a year from the picker', async () => {
  const { bundle, onServer } = await openDemoPlan();
  const { standId } = bundle.treatments.find((each) => each.category !== 'noAction');
  await open(`/treatment?standId=${standId}`);
  await press('No action', 'radio');
  await pickDate(/Other year$/, new Date(2061, 5, 1));
  expect(screen.getByRole('radio', { name: '2061' })).toBeChecked();
  await press('Save');
  await press('Remove and save');

  await waitFor(async () =>
    expect(
      (await onServer()).treatments.filter((each) => each.standId === standId && !each.deleted),
    ).toMatchObject([{ category: 'noAction', plannedYear: 2061 }]),
  );
});

it('marks a felling as carried out, and proposes its next step', async () => {
  const { bundle, onServer } = await openDemoPlan();
  const { id, standId, category } = bundle.treatments.find((each) => each.removalPct === 80);
  const { volumeM3ha } = bundle.stands.find((stand) => stand.id === standId);
  await open(`/carry-out?standId=${standId}&id=${id}&category=${category}`);
  await type('Removal (%)', '50');
  await press('Save');

  await waitFor(async () => {
    const { stands, treatments, completedTreatments } = await onServer();
    expect(completedTreatments).toContainEqual(expect.objectContaining({ standId, category }));
    expect(treatments.find((each) => each.id === id).category).toBe('soilScarification');
    expect(stands.find((each) => each.id === standId).volumeM3ha).toBe(Math.round(volumeM3ha / 2));
  });
});
