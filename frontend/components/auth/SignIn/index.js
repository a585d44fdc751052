import { useState } from 'react';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignIn() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(address) {
    setEmail(address);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep defaultEmail={email} onCodeSent={handleCodeSent} />
  );
}
