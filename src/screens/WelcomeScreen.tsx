import { useState } from 'react';
import { useAndroidBack } from '../components/useAndroidBack';
import { useRun } from '../components/useRun';
import { changeSettings } from '../features/settings/commands';
import { Intro } from '../features/welcome/Intro';
import { Permissions } from '../features/welcome/Permissions';

export function WelcomeScreen() {
  const run = useRun();
  const [introduced, setIntroduced] = useState(false);
  useAndroidBack(introduced, () => setIntroduced(false));

  return introduced ? (
    <Permissions onFinished={() => run(changeSettings({ welcomed: true }))} />
  ) : (
    <Intro onFinished={() => setIntroduced(true)} />
  );
}
