rules_version = '2';

// Everything that no rule below allows is denied.
service cloud.firestore {
	match /databases/{database}/documents {
		match /{document=**} { allow read, write: if false; }
	}
}
