import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Heading } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { CompactPitch, WidePitch } from './Pitch';

interface WelcomeFrameProps {
  title: string;
  /** Leads to the other of the two forms. */
  otherWay: ButtonProps;
  children: ReactNode;
  testID: string;
}

/** What a newcomer sees first: what the app does, a form, and the way in for crew. */
export function WelcomeFrame({
  title,
  otherWay,
  children,
  testID,
}: WelcomeFrameProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const navigation = useAppNavigation();
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen} testID={testID}>
      <SafeAreaView style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isWide && styles.sideBySide]}
          testID={`${testID}.scroll`}
        >
          {isWide ? <WidePitch /> : <CompactPitch />}
          <View style={isWide && styles.formSide}>
            <Stack role="form" style={styles.form}>
              <Row wrap justify="space-between">
                <Heading level={1} variant={isWide ? 'title' : 'figure'}>
                  {title}
                </Heading>
                <View style={styles.flushRight}>
                  <Button kind="quiet" {...otherWay} />
                </View>
              </Row>
              {children}
              <Card flush>
                <ListRow
                  icon="follow"
                  title="Follow a runner"
                  detail="Crew and pacers need no account."
                  onPress={() => navigation.navigate('Following')}
                  testID={`${testID}.follow`}
                />
              </Card>
            </Stack>
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, gap: space.sm, padding: space.lg },
  sideBySide: { flexDirection: 'row' },
  formSide: { width: '44%', justifyContent: 'center', padding: space.xxl + space.lg },
  form: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  flushRight: { marginRight: -space.md },
}));
