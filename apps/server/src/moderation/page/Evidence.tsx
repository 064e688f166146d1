/** @jsxImportSource hono/jsx */
import type { FC, PropsWithChildren } from 'hono/jsx';
import type { ReadReport } from '../cases/readReports';
import { reportedPhotoIds } from '../reportedPhotos';
import type { CopiedMessage } from '../seen';
import { paths } from './paths';
import { clockTime, dateAndTime } from './wording';

/** One report's copy of what its reporter saw. Links stay plain text, since they may be the harm. */
export const Evidence: FC<{ report: ReadReport }> = ({
  report: { id, target, seen, hasPhoto },
}) => {
  const reportedSeq = target.kind === 'message' ? target.seq : undefined;
  const copiedIds = reportedPhotoIds(target, seen);
  const fields = Object.entries({
    Name: seen.name,
    Title: target.kind === 'pulse' && seen.title,
    Description: seen.description,
    Wave: seen.opener,
    Card: seen.line,
    'Up for': seen.intent,
    Age: seen.ageBand,
  }).filter(([, words]) => words);
  return (
    <div class="evidence">
      {hasPhoto && <img class="photo" src={paths.photo(id)} alt="Their profile photo" />}
      {fields.length > 0 && (
        <dl>
          {fields.map(([label, words]) => (
            <>
              <dt>{label}</dt>
              <dd class="words">
                <bdi>{words}</bdi>
              </dd>
            </>
          ))}
        </dl>
      )}
      {seen.messages?.map(message => (
        <Bubble message={message} isReported={message.seq === reportedSeq}>
          {message.photoId &&
            (copiedIds.includes(message.photoId) ? (
              <BlurredPhoto src={paths.sentPhoto(id, message.photoId)} />
            ) : (
              <i class="muted sent">Its photo was not copied</i>
            ))}
        </Bubble>
      ))}
    </div>
  );
};

/** A moderator chooses when to see it. The page has no script, so a checkbox lifts the blur. */
const BlurredPhoto: FC<{ src: string }> = ({ src }) => (
  <label class="sent blurred">
    <img src={src} alt="The reported photo" />
    <span>
      <input type="checkbox" autocomplete="off" /> Show photo
    </span>
  </label>
);

const Bubble: FC<PropsWithChildren<{ message: CopiedMessage; isReported: boolean }>> = ({
  message,
  isReported,
  children,
}) => {
  const sentAt = new Date(message.createdAt);
  return (
    <div class={isReported ? 'bubble reported' : 'bubble'}>
      <p class="from">
        <bdi>{message.from}</bdi>
        {isReported && <span> · reported</span>}
      </p>
      {children}
      <Content message={message} />
      {message.earlierTexts?.map((text, index) => (
        <p class="words">
          <i class="muted">{index === 0 ? 'Edited. It first said: ' : 'Then: '}</i>
          <bdi>{text}</bdi>
        </p>
      ))}
      <time datetime={message.createdAt} title={dateAndTime.format(sentAt)}>
        {clockTime.format(sentAt)}
      </time>
    </div>
  );
};

/** Each kind of thing that a copied message can hold. */
const Content: FC<{ message: CopiedMessage }> = ({ message: { text, poll, deleted } }) => (
  <div>
    {text && (
      <p class="words" dir="auto">
        {text}
      </p>
    )}
    {poll && (
      <ul aria-label="Poll options">
        {poll.options.map(option => (
          <li class="words" dir="auto">
            {option}
          </li>
        ))}
      </ul>
    )}
    {!text && <i class="muted">{deleted ? 'A deleted message' : 'A call, or a line by the app'}</i>}
  </div>
);
