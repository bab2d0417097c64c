import type { Settings } from '../core/config';
import { pendingSetupCode } from '../modules/auth/service';
import { createProduct } from '../product';

export async function serve(settings: Settings): Promise<void> {
  const product = await createProduct({ settings });
  const { ctx } = product;
  const setupCode = await pendingSetupCode(ctx);
  ctx.print(`Machine After Sales is running at ${await product.listen()}`);
  if (setupCode) {
    const link = `${ctx.publicUrl()}/app/setup?code=${encodeURIComponent(setupCode)}`;
    ctx.print(`Create your organisation at ${link}`);
  }
  ctx.jobs.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void product.close());
}
