import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { Pressable } from './Pressable';

const STEPS = ['Commit', 'Complete', 'Undo', 'Gone'];
const tap = (name: string, timestamp: number, pageX = 100) =>
  fireEvent.press(screen.getByText(name), { nativeEvent: { pageX, pageY: 100, timestamp } });

function Screen({ onNext }: { onNext: () => void }) {
  const [step, setStep] = useState(0);
  return (
    <>
      <Pressable onPress={() => setStep(step + 1)}>
        <Text>{STEPS[step]}</Text>
      </Pressable>
      <Pressable onPress={onNext}>
        <Text>Next week</Text>
      </Pressable>
    </>
  );
}

test('a second tap counts only on the same, unchanged control', () => {
  const onNext = jest.fn();
  render(<Screen onNext={onNext} />);
  tap('Commit', 0);
  tap('Complete', 80);
  tap('Next week', 400, 120);
  expect(onNext).not.toHaveBeenCalled();
  tap('Complete', 600);

  tap('Next week', 680, 300);
  tap('Next week', 760, 300);
  expect(onNext).toHaveBeenCalledTimes(2);
  fireEvent.press(screen.getByText('Undo'));
  expect(screen.getByText('Gone')).toBeTruthy();
});
