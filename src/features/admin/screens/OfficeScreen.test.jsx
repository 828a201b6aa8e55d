import { screen } from '@testing-library/react-native';
import { renderAsAdministrator } from '../../../../testkit/administration';
import { buildOffice } from '../../../../testkit/factories';
import { buildProblem } from '../../../../testkit/fakeServer';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';

const pastHoliday = { date: '2027-01-01', name: 'Tahun Baru' };
const upcomingHoliday = { date: '2027-08-17', name: 'Hari Kemerdekaan' };

async function renderOffice(overrides) {
  const { server } = await renderAsAdministrator({
    route: ['Office'],
    routes: {
      'GET /office': buildOffice(overrides),
      'PUT /office': ({ body }) => buildOffice(body),
    },
  });

  async function saveOffice() {
    await pressButton('Save');
    await screen.findByText(/ (saved|added)$/);
    return server.getRequests('PUT /office')[0].body;
  }
  return { server, saveOffice };
}

describe('details', () => {
  test('saves the first details of an unconfigured office', async () => {
    const { saveOffice } = await renderOffice({ address: '' });
    await pressButton('Add details');
    await fillInput('Regency in Indonesian', 'Kabupaten Belu');
    await fillInput('Address', 'Jl. Eltari 1');
    await pressControl('radio', /WITA/);
    expect(await saveOffice()).toMatchObject({
      regency: { id: 'Kabupaten Belu', en: '' },
      address: 'Jl. Eltari 1',
      timeZone: 'Asia/Makassar',
    });
  });

  test('shows a refused email beside its input', async () => {
    const { server } = await renderOffice();
    server.setRoutes({
      'PUT /office': buildProblem(422, 'validation_failed', {
        fields: { email: 'invalid' },
      }),
    });
    await pressButton('Edit details');
    await fillInput('Email', 'dukcapil');
    await pressButton('Save');
    expect(
      await screen.findByHintText(/Enter an email address/),
    ).toHaveDisplayValue('dukcapil');
  });

  test('keeps a holiday that another administrator has just added', async () => {
    const { server, saveOffice } = await renderOffice();
    await pressButton('Edit details');
    server.setRoutes({
      'GET /office': buildOffice({ holidays: [upcomingHoliday] }),
    });
    expect((await saveOffice()).holidays).toEqual([upcomingHoliday]);
  });
});

describe('opening hours', () => {
  test('applies new hours to every selected day', async () => {
    const { saveOffice } = await renderOffice();
    await pressButton(/Friday/);
    await pressControl('checkbox', 'Sat');
    await fillInput('Closes', '11:00');
    await saveOffice();
    expect(screen.getAllByText('08:00–11:00')).toHaveLength(2);
  });

  test('closes a day', async () => {
    const { saveOffice } = await renderOffice();
    await pressButton(/Friday/);
    await pressControl('checkbox', 'The office is open');
    const { hours } = await saveOffice();
    expect(hours.map(day => day.weekday)).toEqual([1, 2, 3, 4]);
  });

  test('refuses a closing time that is not after the opening time', async () => {
    await renderOffice();
    await pressButton(/Monday/);
    await fillInput('Closes', '08:00');
    await pressButton('Save');
    expect(await screen.findByText('Must be after opening.')).toBeOnTheScreen();
  });

  test('refuses to close the only open day', async () => {
    await renderOffice({
      hours: [{ weekday: 1, opens: '08:00', closes: '15:00' }],
    });
    await pressButton(/Monday/);
    await pressControl('checkbox', 'The office is open');
    await pressButton('Save');
    expect(
      await screen.findByText(/at least one day a week/),
    ).toBeOnTheScreen();
  });
});

describe('holidays', () => {
  async function fillHoliday({ date, name }) {
    await pressButton('Add a holiday');
    await fillInput('Date', date);
    await fillInput('Holiday name', name);
  }

  test('lists an added holiday', async () => {
    const { saveOffice } = await renderOffice();
    await fillHoliday(upcomingHoliday);
    await saveOffice();
    expect(screen.getByText('Tue, 17 Aug 2027')).toBeOnTheScreen();
  });

  test('refuses a second holiday on one date', async () => {
    await renderOffice({ holidays: [upcomingHoliday] });
    await fillHoliday(upcomingHoliday);
    await pressButton('Save');
    expect(
      await screen.findByText('This date is already a holiday.'),
    ).toBeOnTheScreen();
  });

  test('keeps the typed name when the sheet is reopened', async () => {
    await renderOffice();
    await fillHoliday(upcomingHoliday);
    await pressButton('Close');
    await pressButton('Add a holiday');
    expect(screen.getByLabelText('Holiday name')).toHaveDisplayValue(
      'Hari Kemerdekaan',
    );
  });

  test('removes a holiday after confirmation', async () => {
    await renderOffice({ holidays: [upcomingHoliday] });
    await pressButton('Remove Hari Kemerdekaan');
    await pressButton('Remove');
    expect(await screen.findByText(/No holidays coming up/)).toBeOnTheScreen();
  });

  test('shows past holidays only on request', async () => {
    await renderOffice({ holidays: [pastHoliday] });
    await screen.findByText(/No holidays coming up/);
    await pressButton('Show past');
    expect(screen.getByText('Tahun Baru')).toBeOnTheScreen();
  });
});
