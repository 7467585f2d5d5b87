import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { metrics } from '../../theme';
import type { Transcript } from './useTranscript';

const ROOMY = { minHeight: 176, maxHeight: 226 };
const COMPACT = { minHeight: 88, maxHeight: 126 };

type Props = {
  transcript: Transcript;
  /** Leaves room for a plan below it. */
  compact: boolean;
};

export function TranscriptCard({ transcript, compact }: Props) {
  const { t } = useTranslation();
  const { text, listening, problem } = transcript;
  const input = useRef<TextInput>(null);
  const scroller = useRef<ScrollView>(null);
  const { minHeight, maxHeight } = compact ? COMPACT : ROOMY;

  useEffect(() => {
    if (problem === 'denied' || problem === 'unavailable') input.current?.focus();
  }, [problem]);

  function listen() {
    Keyboard.dismiss();
    transcript.listen();
  }

  return (
    <Card style={styles.card}>
      {/* A field follows only its caret, so while words are spoken it grows and this scrolls. */}
      <ScrollView
        ref={scroller}
        scrollEnabled={listening}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        style={{ maxHeight }}
      >
        <Field
          ref={input}
          label={t('ramble.transcript')}
          placeholder={t('ramble.transcriptHint')}
          look="bare"
          multiline
          value={text}
          onChangeText={transcript.type}
          onFocus={transcript.finish}
          style={[styles.words, { minHeight }, !listening && { maxHeight }]}
        />
      </ScrollView>
      <View style={styles.microphone}>
        <Text variant="detail" colour={listening ? 'accent' : 'soft'}>
          {t(listening ? 'ramble.listening' : 'ramble.privacy')}
        </Text>
        <RoundButton
          kind="main"
          icon={listening ? 'square' : 'mic'}
          label={t(listening ? 'ramble.stop' : 'ramble.listen')}
          onPress={listening ? transcript.finish : listen}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 16, paddingTop: 4 },
  words: { fontSize: 17, lineHeight: 25 },
  microphone: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: metrics.gap,
    justifyContent: 'space-between',
  },
});
