import { createRuntime } from '@/src/store/runtime';
import { testServices } from '@/test/test-services';

import { finishSignIn } from '../sign-in-steps';

test('Apple’s code reaches the server, which can revoke nothing without it', async () => {
	const runtime = createRuntime(testServices());
	const run = jest.spyOn(runtime.family, 'run').mockResolvedValue({ ok: true, value: undefined });
	const answer = { idToken: 'a.b.c', code: 'c0de' };

	await finishSignIn(runtime, { provider: 'apple', proof: 'secret', answer });
	expect(run).toHaveBeenCalledWith('signIn', expect.objectContaining(answer), undefined);
});
