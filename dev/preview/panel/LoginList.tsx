import logins from '../../logins.json';
import { CopyButton } from './CopyButton';

export function LoginList() {
  return (
    <section>
      <h2>Test logins</h2>
      <p>Click a value to copy it.</p>
      {logins.map(({ company, role, email, password }) => (
        <div className="row" key={email}>
          <span>
            <CopyButton text={email} />
            <small>
              {role}, {company}
            </small>
          </span>
          <CopyButton text={password} />
        </div>
      ))}
    </section>
  );
}
