import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { AppearanceContext } from '../../components/appearance';
import { schemes } from '../../theme';
import { BathScene } from './BathScene';

const Stack = createNativeStackNavigator();

function Bath({ fruitCount, reducedMotion = false }) {
  return (
    <AppearanceContext value={{ colours: schemes.light, dark: false, reducedMotion }}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Today">
            {() => <BathScene fruitCount={fruitCount} framing="card" />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppearanceContext>
  );
}

function entrances() {
  const arriving = screen.queryAllByTestId(/^yuzu-/, { includeHiddenElements: true });
  return arriving.map((yuzu) => yuzu.props.testID);
}

it('drops nothing when it first appears', () => {
  render(<Bath fruitCount={3} />);

  expect(entrances()).toEqual([]);
});

it.each([0, 3, 12, 40])('drops one yuzu into a bath of %i', (fruitCount) => {
  render(<Bath fruitCount={fruitCount} />);

  screen.rerender(<Bath fruitCount={fruitCount + 1} />);

  expect(entrances()).toEqual(['yuzu-falling']);
});

it('fades the new yuzu in under reduced motion', () => {
  render(<Bath fruitCount={0} reducedMotion />);

  screen.rerender(<Bath fruitCount={1} reducedMotion />);

  expect(entrances()).toEqual(['yuzu-fading']);
});

it('drops nothing when a tick is undone', () => {
  render(<Bath fruitCount={14} />);

  screen.rerender(<Bath fruitCount={13} />);

  expect(entrances()).toEqual([]);
});
