import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { TextField } from '../components/TextField';
import { useImports } from '../context/ImportsContext';
import { describeRefusal } from '../sharing/describeRefusal';
import { pickFile } from '../sharing/files';

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { receive } = useImports();
  const [text, setText] = useState('');
  const [problems, setProblems] = useState({});

  async function take(kind, choose) {
    setProblems({});
    try {
      const source = await choose();
      if (!source) return;
      await receive(source);
      navigation.goBack();
    } catch (error) {
      setProblems({ [kind]: describeRefusal(error) });
    }
  }

  return (
    <Page back title={t('importing.title')}>
      <ScrollBody>
        <AppText color="muted">{t('importing.intro')}</AppText>
        <TextField
          multiline
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('importing.linkLabel')}
          value={text}
          error={problems.link}
          onChangeText={(typed) => {
            setText(typed);
            setProblems({});
          }}
          style={styles.link}
        />
        <Button
          icon="link"
          label={t('importing.openLink')}
          disabled={!text.trim()}
          onPress={() => take('link', () => ({ text }))}
        />
        <Button
          kind="secondary"
          icon="document-outline"
          label={t('importing.chooseFile')}
          onPress={() => take('file', pickFile)}
        />
        {problems.file && <Notice tone="error" text={problems.file} />}
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({ link: { height: 96, textAlignVertical: 'top' } });
