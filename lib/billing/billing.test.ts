import { checked, holdsPro, laterOf, NO_ENTITLEMENT } from './entitlement';
import { localBilling } from './local-billing';

const DAY = 86_400_000;
const END = Date.UTC(2027, 1, 1);
const term = { plan: 'monthly', expiresAt: END };

describe('the cached entitlement', () => {
  const cached = checked(term, END - 10 * DAY);

  it('is trusted for 7 days past its end, and no longer', () => {
    expect([END - 1, END, END + 7 * DAY, END + 7 * DAY + 1].map((now) => holdsPro(cached, now))).toEqual([
      true,
      true,
      true,
      false,
    ]);
    expect(holdsPro(NO_ENTITLEMENT, 0)).toBe(false);
  });

  it('ends at once when a check finds it expired', () => {
    expect(holdsPro(checked(term, END + DAY), END + DAY)).toBe(false);
  });

  it("is the later of the store's and the account's, or the fresher of two alike", () => {
    const longer = checked({ plan: 'yearly', expiresAt: END + DAY }, 0);
    const fresher = checked(term, END + DAY);
    expect([laterOf(cached, longer), laterOf(longer, NO_ENTITLEMENT), laterOf(cached, fresher)]).toEqual([
      longer,
      longer,
      fresher,
    ]);
  });
});

describe('the local store', () => {
  function store(outcome) {
    const sandbox = { outcome, receipt: null };
    const keep = async (receipt) => Boolean((sandbox.receipt = receipt));
    return localBilling({
      read: async () => sandbox,
      keep,
      now: () => new Date(2027, 0, 31).getTime(),
      newId: () => crypto.randomUUID(),
    });
  }

  it('grants a month, then a year after it, and never takes paid time away', async () => {
    const billing = store('succeed');
    const { receipt } = await billing.purchase('monthly');
    expect(new Date(receipt.expiresAt)).toEqual(new Date(2027, 1, 28));
    for (const plan of ['yearly', 'monthly', 'yearly']) await billing.purchase(plan);
    expect(await billing.restore()).toEqual({
      id: receipt.id,
      plan: 'yearly',
      expiresAt: new Date(2028, 1, 28).getTime(),
    });
  });

  it("starts a subscription of its own beside another account's", async () => {
    const billing = store('succeed');
    const first = (await billing.purchase('yearly')).receipt;
    const second = (await billing.purchase('monthly', { separate: true })).receipt;
    expect([second.id === first.id, new Date(second.expiresAt)]).toEqual([false, new Date(2027, 1, 28)]);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['fail', 'failed'],
  ])('grants nothing when set to %s', async (outcome, status) => {
    const billing = store(outcome);
    expect((await billing.purchase('monthly')).status).toBe(status);
    expect(await billing.getEntitlement()).toBeNull();
  });
});
