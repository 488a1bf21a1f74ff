import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

// What the system would draw over the app: a provider's sheet, a permission
// question, a notification.

interface Question {
  title: string;
  choices: readonly string[];
  answer(choice: string): void;
}

interface Banner {
  title: string;
  body: string;
  onPress(): void;
}

const BANNER_MS = 6000;

const useOverlay = create<{ question: Question | null; banners: Banner[] }>(
  () => ({ question: null, banners: [] }),
);

export function ask(
  title: string,
  choices: readonly string[],
): Promise<string> {
  return new Promise(resolve => {
    function answer(choice: string): void {
      useOverlay.setState({ question: null });
      resolve(choice);
    }
    useOverlay.setState({ question: { title, choices, answer } });
  });
}

function removeBanner(banner: Banner): void {
  useOverlay.setState(({ banners }) => ({
    banners: banners.filter(other => other !== banner),
  }));
}

export function showBanner(banner: Banner): void {
  useOverlay.setState(({ banners }) => ({ banners: [...banners, banner] }));
  setTimeout(() => removeBanner(banner), BANNER_MS);
}

export function clearBanners(): void {
  useOverlay.setState({ banners: [] });
}

export function Choice({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} style={styles.choice}>
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

export function Overlay(): ReactNode {
  const { question, banners } = useOverlay();

  function open(banner: Banner): void {
    removeBanner(banner);
    banner.onPress();
  }

  return (
    <>
      <View style={styles.banners}>
        {banners.map((banner, index) => (
          <Pressable
            key={index}
            role="alert"
            onPress={() => open(banner)}
            style={styles.choice}
          >
            <Text style={styles.title}>{banner.title}</Text>
            <Text style={styles.text}>{banner.body}</Text>
          </Pressable>
        ))}
      </View>
      {question && (
        <View style={styles.question}>
          <Text style={styles.title}>{question.title}</Text>
          {question.choices.map(choice => (
            <Choice
              key={choice}
              label={choice}
              onPress={() => question.answer(choice)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banners: { position: 'absolute', top: 8, left: 8, right: 8, gap: 4 },
  question: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    gap: 8,
    padding: 32,
    backgroundColor: '#000000E6',
  },
  choice: {
    minHeight: 44,
    justifyContent: 'center',
    padding: 12,
    borderRadius: 12,
    backgroundColor: '#334155',
  },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '700' },
  text: { color: '#FFFFFF', fontSize: 14 },
});
