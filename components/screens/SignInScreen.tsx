import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement } from 'react';
import {
  Image,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button/Button';
import { RoundButton } from '@/components/Button/RoundButton';
import { Notice } from '@/components/Feedback/Notice';
import { Input } from '@/components/Input/Input';
import { keyboardInScroll } from '@/components/Input/keyboard-in-scroll';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, signInColors, sizes, spacing } from '@/constants/theme';
import { useSignIn } from '@/hooks/useSignIn';
import { useTexts } from '@/hooks/useTexts';
import { useSessionStore } from '@/store/SessionStore';

export function SignInScreen(): ReactElement {
  const { signIn: texts, common } = useTexts();
  const session = useSessionStore();
  const { problem, busy, submit } = useSignIn();
  const [email, setEmail] = useState(session.email);
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const passwordInput = useRef<TextInput>(null);
  const send = (): unknown => busy || submit({ email, password });

  return (
    <LinearGradient colors={signInColors.gradient} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView contentContainerStyle={styles.page} {...keyboardInScroll}>
            <View style={styles.card}>
              <Image source={require('@/assets/images/icon.png')} aria-hidden style={styles.logo} />
              <AppText variant="figure" role="heading" color={colors.onDark} style={styles.centred}>
                {common.appName}
              </AppText>
              <AppText color={signInColors.mutedText} style={[styles.centred, styles.subtitle]}>
                {session.expired ? texts.expired : texts.subtitle}
              </AppText>

              <AppText variant="strong" color={colors.onDark}>
                {texts.email}
              </AppText>
              <Input
                aria-label={texts.email}
                value={email}
                onChangeText={setEmail}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="next"
                onSubmitEditing={() => passwordInput.current?.focus()}
                style={styles.input}
              />

              <AppText variant="strong" color={colors.onDark}>
                {texts.password}
              </AppText>
              <View>
                <Input
                  ref={passwordInput}
                  aria-label={texts.password}
                  value={password}
                  onChangeText={setPassword}
                  secureTextEntry={!revealed}
                  autoComplete="current-password"
                  autoCapitalize="none"
                  autoCorrect={false}
                  enterKeyHint="go"
                  onSubmitEditing={send}
                  style={[styles.input, styles.password]}
                />
                <RoundButton
                  icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                  label={revealed ? texts.hidePassword : texts.showPassword}
                  color={signInColors.mutedText}
                  onPress={() => setRevealed(!revealed)}
                  style={styles.eye}
                />
              </View>

              {problem && <Notice text={problem} />}
              <Button
                tone="accent"
                label={texts.submit}
                busy={busy}
                onPress={send}
                style={styles.submit}
              />
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', padding: spacing.formGutter },
  card: {
    width: '100%',
    maxWidth: 448,
    alignSelf: 'center',
    gap: spacing.gap,
    paddingVertical: 28,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: signInColors.card,
  },
  logo: { width: 72, height: 72, alignSelf: 'center', borderRadius: radii.card },
  centred: { textAlign: 'center' },
  subtitle: { marginBottom: spacing.card },
  input: {
    color: colors.onDark,
    borderColor: signInColors.border,
    backgroundColor: signInColors.field,
  },
  password: { paddingRight: sizes.target },
  eye: { position: 'absolute', right: 0 },
  submit: { marginTop: spacing.gap },
});
