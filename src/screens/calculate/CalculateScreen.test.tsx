import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ThemeProvider } from '../../components/ThemeProvider';
import { refreshAll } from '../../services/refresh';
import { testDevice } from '../../services/testing/device';
import { CalculateScreen } from './CalculateScreen';

test('a model and a price are all that a known car needs', async () => {
  const phone = await testDevice().signIn();
  await phone.dispatch(refreshAll());
  render(
    <Provider store={phone.launcher.current.store}>
      <CalculateScreen />
    </Provider>,
    { wrapper: ThemeProvider },
  );

  fireEvent.changeText(screen.getByLabelText('Model'), 'AGH30');
  fireEvent.press(screen.getByText(/Vellfire 2\.5/));
  fireEvent.changeText(screen.getByLabelText('Price'), '315万');

  expect(screen.getByTestId('pinned-total')).toHaveTextContent('RM 273,466.05');
}, 60_000);
