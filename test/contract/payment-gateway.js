import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { gatewayEvent } from '../../backend/providers/payment-gateway.js';
import { assertRejectsForgeries } from './callbacks.js';

export function definePaymentGatewayTests(gateway, fixture) {
  const createOrder = () => ({ ...fixture.order, paymentId: randomUUID(), amountCents: 123 });
  const confirm = async (callback) => gatewayEvent.parse(await gateway.confirm(callback));

  async function createSettledPayment() {
    const order = createOrder();
    await gateway.createPayment(order);
    return { order, callback: await fixture.getPaymentCallback(order.paymentId) };
  }

  test('completing the setup page yields a method event for its user', async () => {
    const userId = randomUUID();
    const { url } = await gateway.startMethodSetup({
      userId,
      email: 'tenant@example.com',
      method: 'card',
      returnUrl: 'https://rent.example.com/gateway-return',
    });
    assert.match(url, /^https?:\/\//);

    const event = await confirm(await fixture.completeSetup(url));
    assert.deepEqual([event.type, event.userId, event.method], ['method', userId, 'card']);
  });

  test('a repeated createPayment debits once and returns the same processorRef', async () => {
    const order = createOrder();
    const firstResult = await gateway.createPayment(order);
    const secondResult = await gateway.createPayment(order);

    assert.match(firstResult.processorRef, /./);
    assert.equal(secondResult.processorRef, firstResult.processorRef);
    assert.deepEqual(await fixture.listDebitAmounts(order.paymentId), [order.amountCents]);
  });

  test('concurrent createPayment calls debit once', async () => {
    const order = createOrder();
    await Promise.allSettled([gateway.createPayment(order), gateway.createPayment(order)]);

    assert.deepEqual(await fixture.listDebitAmounts(order.paymentId), [order.amountCents]);
  });

  test('a success callback yields the same payment event each time', async () => {
    const { order, callback } = await createSettledPayment();
    const event = await confirm(callback);

    assert.deepEqual([event.paymentId, event.status], [order.paymentId, 'succeeded']);
    assert.deepEqual(await confirm(callback), event);
  });

  test('a forged callback is rejected', async () => {
    const { callback } = await createSettledPayment();
    await assertRejectsForgeries(gateway, callback);
  });
}
