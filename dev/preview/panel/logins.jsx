import { PASSWORD } from '../../oauth/logins.js';
import { testLogins } from '../../seed/people.js';

export function Logins() {
  return (
    <>
      <button popoverTarget="logins">Test logins</button>
      <div id="logins" popover="auto">
        <table>
          <thead>
            <tr>
              <th>Agency code</th>
              <th>Username</th>
              <th>Who</th>
            </tr>
          </thead>
          <tbody>
            {testLogins.map(({ code, username, who }) => (
              <tr key={username}>
                <td>{code}</td>
                <td>{username}</td>
                <td>{who}</td>
              </tr>
            ))}
          </tbody>
        </table>
        <p>
          Every password is <b>{PASSWORD}</b>.
        </p>
      </div>
    </>
  );
}
