import { screen } from '@testing-library/react-native';
import { buildApplicationRoutes } from '../../../../testkit/applications';
import { buildApplication } from '../../../../testkit/factories';
import { pressButton, pressControl } from '../../../../testkit/interactions';
import { advanceTime, renderApp } from '../../../../testkit/renderApp';
import * as cardModule from '../components/ApplicationCard';

test('opening an application renders no card of the screens behind it', async () => {
  const renderCard = jest.spyOn(cardModule, 'ApplicationCard');
  await renderApp({ routes: buildApplicationRoutes([buildApplication()]) });
  await pressControl('tab', 'Applications');
  await advanceTime(1000);
  expect(renderCard).toHaveBeenCalled();
  renderCard.mockClear();

  await pressButton(/^Identity card/);
  await screen.findByText('What you submitted');

  expect(renderCard).not.toHaveBeenCalled();
});
