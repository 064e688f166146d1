/** @jsxImportSource hono/jsx */
import {
  errorCatalog,
  normalizePhone,
  phoneSchema,
  readCode,
  type ErrorCode,
} from '@hereabouts/contracts';
import type { Context } from 'hono';
import type { Child, FC, JSX, PropsWithChildren } from 'hono/jsx';
import { z } from 'zod';
import type { Site } from '../http/router';
import { Page } from '../pages/Page';
import { readForm } from '../pages/pagesAt';
import { Refusal } from '../platform/refusal';
import type { Codes, Proof } from './codes';

interface CodeForms {
  /** The address that `site` serves. */
  path: string;
  title: string;
  introduction: Child;
  confirm: { label: string; isDestructive?: boolean };
  /** In place of the API's words for these refusals. */
  wording: Partial<Record<ErrorCode, string>>;
  /** Checks the code, and does what it was asked for. */
  redeem(proof: Proof, context: Context): Promise<Response>;
}

const NOT_A_NUMBER = 'Check the number. It must begin with its country code, such as +44.';

/** Two pages, for a number and then for the code that is texted to it. */
export function serveCodeForms(site: Site, codes: Codes, forms: CodeForms): void {
  function refuse(
    context: Context,
    error: unknown,
    Step: FC<StepProps>,
    phone: string
  ): Response | Promise<Response> {
    if (!(error instanceof Refusal)) throw error;
    const problem = forms.wording[error.code] ?? error.message;
    return context.html(
      <Step forms={forms} phone={phone} problem={problem} />,
      errorCatalog[error.code].status
    );
  }

  site.get('/', context => context.html(<NumberStep forms={forms} phone="" />));

  site.post('/', async context => {
    const typed = await readForm(context, z.object({ phone: z.string() }));
    // With no country chosen, the usual prefix for calls abroad can only mean a plus.
    const phone = normalizePhone(typed.phone.replace(/^\s*00/, '+'));
    try {
      if (!phone) throw new Refusal('invalid_request', { message: NOT_A_NUMBER });
      await codes.send(phone, context.var.admit('post /auth/code'));
      return await context.html(<CodeStep forms={forms} phone={phone} />);
    } catch (error) {
      const isOnItsWay = phone && error instanceof Refusal && error.code === 'code_too_soon';
      if (isOnItsWay) return context.html(<CodeStep forms={forms} phone={phone} />);
      return refuse(context, error, NumberStep, typed.phone);
    }
  });

  site.get('/code', context => context.redirect(forms.path));

  site.post('/code', async context => {
    const { phone, code } = await readForm(
      context,
      z.object({ phone: phoneSchema, code: z.string() })
    );
    context.var.admit('post /auth/verify');
    return forms
      .redeem({ phone, code: readCode(code) }, context)
      .catch((error: unknown) => refuse(context, error, CodeStep, phone));
  });
}

interface StepProps {
  forms: CodeForms;
  phone: string;
  problem?: string;
}

const NumberStep: FC<StepProps> = ({ forms, phone, problem }) => (
  <Form title={forms.title} action={forms.path}>
    {forms.introduction}
    <Field
      label="Phone number, with its country code"
      problem={problem}
      name="phone"
      type="tel"
      autocomplete="tel"
      value={phone}
    />
    <button class="button">Text me a code</button>
  </Form>
);

const CodeStep: FC<StepProps> = ({ forms: { title, path, confirm }, phone, problem }) => (
  <Form title={title} action={`${path}/code`}>
    <p class="muted">
      We texted a code to {phone}. If it hasn’t come in a minute, <a href={path}>ask again</a>.
    </p>
    <input type="hidden" name="phone" value={phone} />
    <Field
      label="Code"
      problem={problem}
      name="code"
      inputmode="numeric"
      autocomplete="one-time-code"
      autofocus
    />
    <button class={confirm.isDestructive ? 'button danger' : 'button'}>{confirm.label}</button>
  </Form>
);

const Form: FC<PropsWithChildren<{ title: string; action: string }>> = ({
  title,
  action,
  children,
}) => (
  <Page title={title}>
    <form class="card" method="post" action={action}>
      <h1>{title}</h1>
      {children}
    </form>
  </Page>
);

const Field: FC<JSX.IntrinsicElements['input'] & { label: string; problem?: string }> = ({
  label,
  problem,
  ...input
}) => (
  <div class="field">
    <label class="tag" for="field">
      {label}
    </label>
    <input
      id="field"
      required
      aria-invalid={String(Boolean(problem))}
      aria-describedby={problem && 'problem'}
      {...input}
    />
    {problem && (
      <p id="problem" class="problem" role="alert">
        {problem}
      </p>
    )}
  </div>
);
